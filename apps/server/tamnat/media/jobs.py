from sqlmodel import col, select

from tamnat.media.models import Media
from tamnat.media.service import delete_media
from tamnat.transaction import Transaction

BATCH_SIZE = 100


async def delete_expired_media(transaction: Transaction) -> bool:
    statement = (
        select(Media.key)
        .where(col(Media.expires_at) <= transaction.now)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    keys = (await transaction.session.exec(statement)).all()
    await delete_media(transaction, keys)
    return len(keys) == BATCH_SIZE
