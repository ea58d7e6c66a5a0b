<resources>
    <string name="app_name">Airnook</string>
</resources>
