<resources>
    <string name="app_name">Upslope</string>
</resources>
