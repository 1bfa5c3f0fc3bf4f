from fastapi import APIRouter

from rainsweep.layers.layer import Layer

AVIATION_LAYER = Layer(APIRouter())
