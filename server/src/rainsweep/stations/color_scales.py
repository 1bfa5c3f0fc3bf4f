"""Scales that do not rely on telling red from green. Lightness, or blue against orange, carries the value."""

from rainsweep.stations.schemas import ColorStop, Product

COLOR_STOPS_BY_PRODUCT: dict[Product, list[ColorStop]] = {
    # dBZ. Lightness rises to 40, falls to 60, and rises again for hail. Insects and dust below 10 fade out.
    "reflectivity": [
        ColorStop(value=-5, color="#8A8FB0", opacity=0),
        ColorStop(value=0, color="#8087B0", opacity=0.18),
        ColorStop(value=5, color="#6C73AE", opacity=0.42),
        ColorStop(value=10, color="#545CAC", opacity=0.8),
        ColorStop(value=15, color="#426BBC"),
        ColorStop(value=20, color="#2E89C4"),
        ColorStop(value=25, color="#2DA8B0"),
        ColorStop(value=30, color="#5FC38E"),
        ColorStop(value=35, color="#B0DC78"),
        ColorStop(value=40, color="#FCF07A"),
        ColorStop(value=45, color="#F8B545"),
        ColorStop(value=50, color="#EE7231"),
        ColorStop(value=55, color="#C92A30"),
        ColorStop(value=60, color="#800A38"),
        ColorStop(value=65, color="#C93FB4"),
        ColorStop(value=70, color="#F09BEA"),
        ColorStop(value=75, color="#FFF0FF"),
    ],
    # m/s, negative towards the station. Both ends are light, so a couplet stands out from the wind around it.
    "velocity": [
        ColorStop(value=-60, color="#DDF8FF"),
        ColorStop(value=-50, color="#A8EBFF"),
        ColorStop(value=-40, color="#5CCBFA"),
        ColorStop(value=-30, color="#2196EE"),
        ColorStop(value=-20, color="#155FCB"),
        ColorStop(value=-10, color="#27448F"),
        ColorStop(value=0, color="#8C8C90"),
        ColorStop(value=10, color="#8A3324"),
        ColorStop(value=20, color="#C8451C"),
        ColorStop(value=30, color="#F2791A"),
        ColorStop(value=40, color="#FDB22B"),
        ColorStop(value=50, color="#FFDF4F"),
        ColorStop(value=60, color="#FFF79A"),
    ],
    # The stops are closer together near 1, where rain, melting snow and hail differ. Debris is below 0.8.
    "correlation": [
        ColorStop(value=0.2, color="#43127A"),
        ColorStop(value=0.45, color="#3D2A9E"),
        ColorStop(value=0.7, color="#2B4CB3"),
        ColorStop(value=0.8, color="#247FB8"),
        ColorStop(value=0.9, color="#2DA894"),
        ColorStop(value=0.95, color="#8BC556"),
        ColorStop(value=0.98, color="#E8CF45"),
        ColorStop(value=1, color="#FBE88F"),
    ],
}

# Purple is the convention for range folding. The stripes set it apart from the blue of inbound wind.
RANGE_FOLDED_COLORS = ("#6E3F94", "#C9B2DE")
