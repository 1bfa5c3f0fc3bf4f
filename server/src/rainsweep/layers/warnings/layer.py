from fastapi import APIRouter

from rainsweep.layers.layer import Layer

WARNINGS_LAYER = Layer(APIRouter())
