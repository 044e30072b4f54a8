RECORDING_ID = "aaaaaaaa-0000-4000-8000-000000000001"
RECORDING_URL = f"/recordings/{RECORDING_ID}"
OTHER_RECORDING_URL = "/recordings/aaaaaaaa-0000-4000-8000-000000000002"


def list_stored_files(data_directory):
    """List the recordings and temporary uploads under `data_directory`."""
    return [*data_directory.glob("recordings/*/*"), *data_directory.glob("uploads/*")]
