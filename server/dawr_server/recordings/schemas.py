from dawr_server.schemas import ApiModel, Uuid


class RecordingPath(ApiModel):
    id: Uuid


class UploadResponse(ApiModel):
    remote_key: str
