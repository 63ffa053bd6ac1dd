<resources>
    <color name="app_accent">@color/primary_dark</color>
    <color name="app_background">#0B140E</color>
</resources>
