# Without these timeouts, a hung Redis blocks every request that uses it.
REDIS_TIMEOUT_OPTIONS = {"socket_timeout": 1, "socket_connect_timeout": 1}
