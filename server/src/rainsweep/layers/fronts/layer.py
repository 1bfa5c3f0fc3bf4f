from fastapi import APIRouter

from rainsweep.layers.layer import Layer

FRONTS_LAYER = Layer(APIRouter())
