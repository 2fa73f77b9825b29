<resources>
    <color name="splash_background">#121217</color>
</resources>
