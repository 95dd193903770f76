<resources>
    <string name="app_name">MuseumLight</string>
</resources>
