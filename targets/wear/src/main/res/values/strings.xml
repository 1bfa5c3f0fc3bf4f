<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Rainsweep</string>
    <string name="radar_tile_label">Radar</string>
    <string name="conditions_tile_label">Conditions</string>
    <string name="radar_description">Radar around you</string>
    <string name="high_and_low">High %1$s · Low %2$s</string>
    <string name="forecast_unavailable">Forecast unavailable</string>

    <string name="updating">Updating…</string>
    <string name="updated">Updated</string>
    <string name="age">%1$s · %2$d min ago</string>
    <string name="no_permission">Location is off</string>
    <string name="no_location">No location</string>
    <string name="offline">Offline</string>
    <string name="server_failure">Couldn’t update</string>
    <string name="try_again">Try again</string>
    <string name="allow_location">Allow location</string>

    <string name="setup_permission">Rainsweep shows the radar and the weather where you are.</string>
    <string name="setup_background_permission">To keep your tiles up to date, allow location all the time.</string>
    <string name="setup_complete">You’re all set. Touch and hold any tile to add Radar and Conditions.</string>
    <string name="open_settings">Open settings</string>
    <string name="credits">Radar by RainViewer. Forecast by NOAA. Map © OpenStreetMap contributors, GeoNames.</string>
</resources>
