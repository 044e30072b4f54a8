def connect_socket(app, token):
    return app.extensions["socketio"].test_client(app, auth={"token": token})


def list_event_names(socket):
    return [event["name"] for event in socket.get_received()]
