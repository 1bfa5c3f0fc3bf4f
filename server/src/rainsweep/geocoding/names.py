"""Reduces the ways in which people write a name to one search key."""

import re
from string import ascii_lowercase

from anyascii import anyascii

EXPANSION_BY_ABBREVIATION = {"st": "saint", "sankt": "saint", "ste": "sainte", "ft": "fort", "mt": "mount"}


def split_words(text: str) -> list[str]:
    return re.findall(r"[a-z0-9]+", anyascii(text).lower())


def join_search_key(words: list[str]) -> str:
    """The last word is not expanded, because "st" may be the start of "Stockholm"."""
    return "".join([*(EXPANSION_BY_ABBREVIATION.get(word, word) for word in words[:-1]), *words[-1:]])


def build_search_key(name: str) -> str:
    """The keys in data/search_keys.tsv.gz are results of this function."""
    return join_search_key(split_words(name))


def list_single_edits(key: str) -> set[str]:
    """Return the keys that differ from `key` by one deleted, transposed, inserted or replaced letter."""
    edits = set()
    for index in range(len(key) + 1):
        head, tail = key[:index], key[index:]
        edits |= {head + tail[1:], head + tail[1:2] + tail[:1] + tail[2:]}
        edits |= {head + letter + remainder for letter in ascii_lowercase for remainder in (tail, tail[1:])}
    return edits
