<resources>
    <color name="accent">#C2B3FF</color>
</resources>
