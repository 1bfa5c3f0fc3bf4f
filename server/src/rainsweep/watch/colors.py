"""The app's dark colours, from ui/map/style/palettes.ts and theme/colors.ts."""

from PIL.ImageColor import getrgb

Color = tuple[int, ...]

LAND = getrgb("#141C2E")
URBAN = getrgb("#1C263B")
WATER = getrgb("#070D1C")
# The coast is one step lighter than in the app and motorways one step darker: at a glance, the coast orients.
COAST = getrgb("#3E4B68")
MOTORWAY = getrgb("#2B3650")
STATE_BORDER = getrgb("#6B7A99")
COUNTRY_BORDER = getrgb("#93A1BD")
TEXT = getrgb("#F2F5FB")
HALO = getrgb("#0A1120")
LOCATION = getrgb("#35B0E0")
CAUTION = getrgb("#F5C15C")
