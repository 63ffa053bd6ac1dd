<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Also the splash colour: Android 12 and later draw the app icon on it. -->
        <item name="android:windowBackground">@color/app_background</item>
        <item name="colorAccent">@color/app_accent</item>
        <!-- Fields draw their own border, and AppCompat's underline drawable can crash TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>
</resources>
