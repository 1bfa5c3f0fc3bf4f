from fastapi import APIRouter

from rainsweep.layers.layer import Layer

WINDS_LAYER = Layer(APIRouter())
