<resources>
    <string name="app_name">Chalkline</string>

    <string name="room_scan_title">Scan room</string>
    <string name="room_scan_cancel">Cancel</string>
    <string name="room_scan_undo">Undo</string>
    <string name="room_scan_add_corner">Add corner</string>
    <string name="room_scan_close_outline">Corners done</string>
    <string name="room_scan_set_height">Set height and finish</string>
    <string name="room_scan_find_floor">Point at the floor and move the phone slowly.</string>
    <string name="room_scan_tracking_lost">Move slowly, with the lights on.</string>
    <string name="room_scan_first_corner">Aim at a corner of the floor.</string>
    <string name="room_scan_next_corner">Aim at the next corner, going around the room.</string>
    <string name="room_scan_ceiling">Aim where a wall meets the ceiling.</string>
    <string name="room_scan_length">%1$d′ %2$d″</string>
</resources>
