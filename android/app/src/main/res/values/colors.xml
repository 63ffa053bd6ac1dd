<resources>
    <!-- DialogTimePicker.tsx selects among these four by the in-app appearance. -->
    <color name="primary_light">#1F7A2B</color>
    <color name="primary_dark">#6FD070</color>
    <color name="surface_tinted_light">#E4F6DA</color>
    <color name="surface_tinted_dark">#1B3322</color>

    <color name="app_accent">@color/primary_light</color>
    <color name="app_background">#F5F9F3</color>
</resources>
