<?xml version="1.0" encoding="utf-8"?>
<!-- The app's dark colours, from theme/colors.ts. -->
<resources>
    <color name="background">#0A1936</color>
    <color name="text">#FFFFFF</color>
    <color name="secondary_text">#A9B8CF</color>
    <color name="accent">#8FDCF5</color>
    <color name="caution">#F5C15C</color>
    <color name="danger">#FF9691</color>
</resources>
