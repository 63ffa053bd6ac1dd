<resources>
    <string name="app_name">Dhakir</string>
</resources>
