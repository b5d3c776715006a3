from typing import Annotated, Literal
from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from tamnat.accounts.dependencies import BearerToken
from tamnat.accounts.models import User
from tamnat.accounts.sessions import authenticate_token
from tamnat.context import Context
from tamnat.media import links, service, uploads
from tamnat.media.models import Media, MediaPurpose
from tamnat.media.schemas import FileRead, MediaVariant, SignatureParams
from tamnat.schemas import FromQuery
from tamnat.transaction import RequestTransaction, begin_transaction

router = APIRouter(tags=["media"])

FILE_HEADERS = {
    "Cache-Control": f"private, max-age={links.URL_WINDOW_SECONDS}, immutable",
    "Content-Security-Policy": "default-src 'none'",
    "X-Content-Type-Options": "nosniff",
}


@router.post("/media", status_code=201)
async def upload_media(
    context: Context,
    token: BearerToken,
    purpose: Literal["photo", "slip", "chat"],
    file: UploadFile,
    file_name: Annotated[str | None, Form(alias="fileName")] = None,
) -> FileRead:
    """`fileName` replaces the name of `file`, which on a phone is that of a temporary copy."""
    async with begin_transaction(context) as transaction:
        uploader = (await authenticate_token(transaction, token)).user
        await uploads.check_upload_rate(transaction, uploader.id)

    new_file = await uploads.prepare_upload(
        content=await file.read(),
        # Clients percent-encode the name in a multipart header, but not a form field.
        file_name=file_name or unquote(file.filename or ""),
        purpose=MediaPurpose(purpose),
    )
    async with begin_transaction(context) as transaction:
        await authenticate_token(transaction, token, lock_session=True)
        # The first rate check only avoids the conversion: simultaneous uploads all pass it.
        await transaction.lock_row(User, uploader.id)
        await uploads.check_upload_rate(transaction, uploader.id)
        return await service.save_media(
            transaction, new_file, uploader_id=uploader.id, purpose=MediaPurpose(purpose)
        )


@router.get("/media/{key}/{variant}", response_class=FileResponse)
async def download_media(
    transaction: RequestTransaction,
    key: UUID,
    variant: MediaVariant,
    params: FromQuery[SignatureParams],
) -> FileResponse:
    """Only images that the server encoded are shown inline; any other upload is opaque bytes."""
    links.verify_signature(transaction, key, variant, params)
    media = await transaction.get_row(Media, key)
    is_encoded_by_server = media.is_image or media.purpose == MediaPurpose.DOWNLOAD
    return FileResponse(
        transaction.context.media_storage.get_path(service.get_storage_name(key, variant)),
        headers=FILE_HEADERS,
        media_type=media.mime if is_encoded_by_server else service.BINARY_MIME,
        filename=media.file_name,
        content_disposition_type="inline" if media.is_image else "attachment",
    )
