from sqlalchemy import text

from tamnat.database import Table


async def list_tables_containing(context, value):
    """Searches the text of every row of every table."""
    table_names = []
    async with context.engine.connect() as connection:
        for name in sorted(Table.metadata.tables):
            query = text(f"SELECT count(*) FROM {name} WHERE strpos({name}::text, :value) > 0")
            if await connection.scalar(query, {"value": value}):
                table_names.append(name)
    return table_names


def list_stored_variants(context, key):
    directory = context.media_storage.get_path(key).parent
    return sorted(path.suffix for path in directory.glob(f"{key}.*"))


async def close_store(owner_client, store):
    await owner_client.post_json(f"/stores/{store['id']}/closure")
