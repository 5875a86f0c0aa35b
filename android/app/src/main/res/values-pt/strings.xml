<resources>
    <string name="ongoing_notification_channel_name">Compartilhamento de tela</string>
    <string name="media_projection_notification_title">Compartilhamento de tela</string>
    <string name="media_projection_notification_text">Todos na chamada podem ver a sua tela.</string>
</resources>
