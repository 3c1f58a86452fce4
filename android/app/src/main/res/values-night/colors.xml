<resources>
    <color name="window_background">#121614</color>
</resources>
