"""Reads the bundled tables as NumPy record arrays, which load faster and use less memory than objects."""

from collections.abc import Collection
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

DATA_DIRECTORY = Path(__file__).parent / "data"

Table = NDArray[np.void]


def read_table(table_name: str, **dtype_by_column: str) -> Table:
    path = DATA_DIRECTORY / f"{table_name}.tsv.gz"
    dtype = np.dtype(list(dtype_by_column.items()))
    return np.loadtxt(path, dtype=dtype, delimiter="\t", skiprows=1, comments=None, encoding="utf-8")


class PrefixIndex:
    """Binary search in a table that is sorted by its ASCII column `key`."""

    def __init__(self, table: Table) -> None:
        self._table = table
        # searchsorted would copy a strided column on every call.
        self._keys = np.ascontiguousarray(table["key"])

    def find_rows(self, prefix: str) -> tuple[Table, NDArray[np.bool_]]:
        """Return the rows whose key starts with `prefix`, and for each whether the key equals it."""
        key_length = self._keys.itemsize
        key = prefix.encode()[:key_length]
        start = self._keys.searchsorted(key)
        end = self._keys.searchsorted(key.ljust(key_length, b"\xff"), side="right")
        return self._table[start:end], self._keys[start:end] == key

    def select_known_keys(self, keys: Collection[str]) -> list[str]:
        encoded_keys = np.array(sorted(keys), self._keys.dtype)
        is_known = self._keys.take(self._keys.searchsorted(encoded_keys), mode="clip") == encoded_keys
        return [key.decode() for key in encoded_keys[is_known]]
