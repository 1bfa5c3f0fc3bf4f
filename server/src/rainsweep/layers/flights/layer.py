from rainsweep.layers.flights.aircraft_parser import parse_aircraft
from rainsweep.layers.flights.router import router
from rainsweep.layers.layer import Layer

FLIGHTS_LAYER = Layer(router, parsers={"readsb-aircraft": parse_aircraft})
