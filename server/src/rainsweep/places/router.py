from fastapi import APIRouter

import rainsweep.places.models  # noqa: F401

router = APIRouter(tags=["places"])
