from koleya.core.schemas import ApiModel


class UploadedPhoto(ApiModel):
    url: str
    width: int
    height: int
