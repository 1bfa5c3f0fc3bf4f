from fastapi import APIRouter

from rainsweep.layers.layer import Layer

FLIGHTS_LAYER = Layer(APIRouter())
