from uuid import UUID

from tamnat.media.models import MediaPurpose
from tamnat.media.service import save_media
from tamnat.media.uploads import prepare_upload
from tamnat.transaction import Transaction


async def upload_file(
    transaction: Transaction,
    uploader_id: UUID,
    content: bytes,
    purpose: MediaPurpose = MediaPurpose.PHOTO,
    file_name: str = "image.jpg",
) -> UUID:
    file = await prepare_upload(content=content, file_name=file_name, purpose=purpose)
    return (await save_media(transaction, file, uploader_id=uploader_id, purpose=purpose)).key
