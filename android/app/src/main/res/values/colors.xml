<resources>
    <color name="night">#1B1550</color>
    <color name="accent">#5234D2</color>
</resources>
