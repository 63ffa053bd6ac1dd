<resources>
    <string name="app_name">ذاكر</string>
</resources>
