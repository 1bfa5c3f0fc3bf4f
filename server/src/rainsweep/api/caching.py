"""Responses that are serialized and compressed once. Public ones are revalidated with an ETag."""

import gzip
import hashlib
from dataclasses import dataclass

from fastapi import Request, Response
from pydantic import BaseModel


@dataclass(frozen=True)
class EncodedBody:
    content: bytes
    gzip_content: bytes | None
    etag: str
    media_type: str


def encode_body(content: bytes, media_type: str) -> EncodedBody:
    gzip_content = None if media_type.startswith("image/") else gzip.compress(content, compresslevel=6)
    return EncodedBody(content, gzip_content, f'W/"{hashlib.sha256(content).hexdigest()[:32]}"', media_type)


def encode_json_body(model: BaseModel) -> EncodedBody:
    return encode_body(model.model_dump_json().encode(), "application/json")


def build_public_response(request: Request, body: EncodedBody) -> Response:
    """Any cache may store the result, so neither it nor its URL may hold anything personal or premium."""
    # Clients must revalidate, or the phone's HTTP cache would answer the refresh that follows a change message.
    headers = {"ETag": body.etag, "Cache-Control": "public, max-age=0", "Vary": "Accept-Encoding"}
    if body.etag in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    return _build_response(request, body, headers)


def build_private_response(request: Request, body: EncodedBody) -> Response:
    """For a URL that holds a position or search text. NoStoreMiddleware keeps the result out of caches."""
    return _build_response(request, body, {})


def _build_response(request: Request, body: EncodedBody, headers: dict[str, str]) -> Response:
    if body.gzip_content and "gzip" in request.headers.get("accept-encoding", ""):
        return Response(body.gzip_content, headers={**headers, "Content-Encoding": "gzip"}, media_type=body.media_type)
    return Response(body.content, headers=headers, media_type=body.media_type)
