<resources>
    <string name="app_name">Museum Light</string>
</resources>
