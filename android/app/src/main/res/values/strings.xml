<resources>
    <string name="app_name">Farline</string>
</resources>
