<resources>
    <string name="ongoing_notification_channel_name">Bildschirmfreigabe</string>
    <string name="media_projection_notification_title">Bildschirmfreigabe</string>
    <string name="media_projection_notification_text">Alle im Anruf sehen deinen Bildschirm.</string>
</resources>
