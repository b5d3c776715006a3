"""The production `MediaStorage`."""

import asyncio
import os
from pathlib import Path


class DirectoryMediaStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, name: str) -> Path:
        return self.directory / name[:2] / name

    async def save_file(self, name: str, content: bytes) -> None:
        await asyncio.to_thread(write_file_durably, self.get_path(name), content)

    async def delete_file(self, name: str) -> None:
        await asyncio.to_thread(self.get_path(name).unlink, missing_ok=True)


def write_file_durably(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
