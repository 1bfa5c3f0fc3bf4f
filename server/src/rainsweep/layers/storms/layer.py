from fastapi import APIRouter

from rainsweep.layers.layer import Layer

STORMS_LAYER = Layer(APIRouter())
