<resources>
    <style name="BaseTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <!-- Fields draw their own border, and AppCompat's underline can crash React Native's. -->
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="AppTheme" parent="BaseTheme" />
</resources>
