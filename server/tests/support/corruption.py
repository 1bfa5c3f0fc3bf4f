"""Hypothesis strategies that damage a valid body."""

import json
import re

from hypothesis import strategies as st

TOKEN_PATTERN = re.compile(rb"[\w.+-]+")
EXTREME_TOKENS = [b"", b"0", b"-1", b"9999", b"1e308", b"1e999", b"nan", b"9" * 400, b"\0", b"\xff", "٣²".encode()]
EXTREME_JSON_VALUES = [
    *(None, True, 0, -1, 0.5, 1e308, 10**400, float("nan")),
    *("", "\0", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "2026-07-28T11:00:00"),
    *([], [[]], [[[]]], [None], {}),
]


def truncate_body(body):
    return st.integers(0, len(body) - 1).map(lambda length: body[:length])


@st.composite
def overwrite_bytes(draw, body):
    corrupted_body = bytearray(body)
    for index in draw(st.lists(st.sampled_from(range(len(body))), min_size=1, max_size=4)):
        corrupted_body[index] = draw(st.integers(0, 255))
    return bytes(corrupted_body)


@st.composite
def replace_token(draw, body):
    start, end = draw(st.sampled_from([match.span() for match in TOKEN_PATTERN.finditer(body)]))
    return body[:start] + draw(st.sampled_from(EXTREME_TOKENS)) + body[end:]


@st.composite
def replace_json_member(draw, body):
    """The result is still JSON, so it reaches the code behind the JSON decoder."""
    document = json.loads(body)
    container, key = draw(st.sampled_from(list(iterate_members(document))))
    if draw(st.booleans()):
        container[key] = draw(st.sampled_from(EXTREME_JSON_VALUES))
    else:
        del container[key]
    return json.dumps(document).encode()


def iterate_members(value):
    """Yield (container, key) at every depth. Only two items of each list count, or coordinates would dominate."""
    if isinstance(value, dict | list):
        for key in list(value) if isinstance(value, dict) else range(len(value[:2])):
            yield value, key
            yield from iterate_members(value[key])


def corrupt_body(body):
    strategies = [truncate_body(body), overwrite_bytes(body), replace_token(body)]
    if body.startswith(b"{"):
        strategies.append(replace_json_member(body))
    return st.one_of(strategies)
