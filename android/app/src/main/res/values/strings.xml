<resources>
    <string name="app_name">Sunslate</string>
</resources>
