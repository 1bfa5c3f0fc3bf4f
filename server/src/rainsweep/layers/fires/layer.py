from fastapi import APIRouter

from rainsweep.layers.layer import Layer

FIRES_LAYER = Layer(APIRouter())
