-- One row for each table of revision 0001, in its column order.
INSERT INTO bulletin VALUES ('digest', 'Take cover now.', '2026-07-28 10:59Z');
INSERT INTO feed_snapshot VALUES ('usgs_quakes', '2026-07-28 10:59Z', 'digest', '[]');
INSERT INTO job_run VALUES (DEFAULT, 'send_alerts', 1, '2026-07-28 10:58Z', 12, '{"expired_count": 0}', NULL, false);
INSERT INTO matched_agency VALUES ('NHC');
INSERT INTO radar_demand VALUES (15, 24, '2026-07-28 10:50Z');
INSERT INTO radar_request_batch VALUES (DEFAULT, '2026-07-28 10:50Z', 20);
INSERT INTO storm_state VALUES ('al142026', 'NHC', '2026-07-28 09:00Z', 'H1');
INSERT INTO warning_zone VALUES ('county/KSC177', '\x0106', '2026-08-27 00:00Z');

INSERT INTO device VALUES (
    '00000000-0000-0000-0000-000000000001', 'ios', 'push-token', '2024-01-01 00:00Z', 39.05, -95.68,
    '2024-01-01 00:00Z', NULL, 'America/Chicago', 'fahrenheit', 'mph', 'in', true
);
INSERT INTO place SELECT gen_random_uuid(), gen_random_uuid(), id, 'Home', 39, -95, created_at FROM device;
UPDATE device SET use_saved_place_id = (SELECT id FROM place);
INSERT INTO entitlement SELECT id, true, 'purchase', true, created_at, '2025-01-01 00:00Z' FROM device;
INSERT INTO alert_prefs
SELECT id, true, true, true, false, 60, 'heavy', true, true, false, '{AL,WP}', true, 6.5, 100, true, 1380, 360
FROM device;
INSERT INTO alert_event (
    device_id, kind, source_id, title, body, bulletin_digest, lat, lon, starts_at, ends_at, created_at, expires_at
)
SELECT id, 'severe', 'KTOP.TO.W.0001', 'Tornado Warning', 'For Home until 07:00.', 'digest', 39, -95,
    '2026-07-28 10:59Z', '2026-07-28 12:00Z', '2026-07-28 10:59Z', '2026-07-28 12:00Z'
FROM device;
INSERT INTO rain_suppression SELECT device_id, id, '2026-07-28 10:40Z', '2026-07-28 10:50Z' FROM alert_event;
