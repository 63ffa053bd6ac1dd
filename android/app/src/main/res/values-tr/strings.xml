<resources>
    <string name="app_name">Zâkir</string>
</resources>
