<resources>
    <string name="ongoing_notification_channel_name">Pantalla compartida</string>
    <string name="media_projection_notification_title">Pantalla compartida</string>
    <string name="media_projection_notification_text">Todos en la llamada pueden ver tu pantalla.</string>
</resources>
