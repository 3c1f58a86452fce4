<resources>
    <string name="app_name">Koleya</string>
</resources>
