<resources>
    <string name="app_name" translatable="false">Farline</string>

    <!-- These replace the English texts of react-native-webrtc's screen-sharing notification -->
    <string name="ongoing_notification_channel_name">Screen sharing</string>
    <string name="media_projection_notification_title">Screen sharing</string>
    <string name="media_projection_notification_text">Everyone in the call can see your screen.</string>
</resources>
