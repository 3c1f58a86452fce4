<resources>
    <color name="accent">#0A7A54</color>
    <color name="window_background">#EEF2F0</color>
</resources>
