import gzip

from fastapi import Request

from rainsweep.api.caching import build_public_response, encode_body

BODY = encode_body(b'{"quakes": []}', "application/json")


def build_request(header_name, value):
    return Request({"type": "http", "headers": [(header_name.encode(), value.encode())]})


def test_matching_etag_gives_not_modified():
    assert build_public_response(build_request("if-none-match", BODY.etag), BODY).status_code == 304


def test_body_is_compressed_when_the_client_accepts_gzip():
    response = build_public_response(build_request("accept-encoding", "gzip, br"), BODY)

    assert gzip.decompress(response.body) == BODY.content


def test_body_is_uncompressed_when_the_client_does_not_accept_gzip():
    assert build_public_response(build_request("accept-encoding", "identity"), BODY).body == BODY.content
