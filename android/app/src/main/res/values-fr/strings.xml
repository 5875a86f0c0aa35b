<resources>
    <string name="ongoing_notification_channel_name">Partage d’écran</string>
    <string name="media_projection_notification_title">Partage d’écran</string>
    <string name="media_projection_notification_text">Tous les participants voient votre écran.</string>
</resources>
