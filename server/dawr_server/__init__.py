"""The HTTP API of Dawr."""
