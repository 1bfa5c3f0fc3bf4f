from fastapi import APIRouter

from rainsweep.layers.layer import Layer

QUAKES_LAYER = Layer(APIRouter())
