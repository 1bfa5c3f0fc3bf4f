"""What the server has stored, for the checks that it stays bounded."""

from collections import Counter
from pathlib import Path

from sqlalchemy import func, select

from rainsweep.database.base import Base
from rainsweep.runtime import Runtime


async def count_rows_by_table(runtime: Runtime) -> dict[str, int]:
    async with runtime.create_session() as session:
        return {
            name: (await session.execute(select(func.count()).select_from(table))).scalar_one()
            for name, table in sorted(Base.metadata.tables.items())
        }


def count_entries_by_directory(data_directory: Path) -> dict[str, int]:
    """Count the files and directories below each child of `data_directory`."""
    return Counter(path.relative_to(data_directory).parts[0] for path in data_directory.rglob("*"))


def measure_directory_bytes(directory: Path) -> int:
    return sum(path.stat().st_size for path in directory.rglob("*") if path.is_file())
