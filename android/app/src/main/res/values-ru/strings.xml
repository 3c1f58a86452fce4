<resources>
    <string name="app_name">Колея</string>
</resources>
