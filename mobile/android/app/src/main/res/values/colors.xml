<resources>
    <color name="accent">#00707A</color>
    <color name="launcher_background">#F2FCFA</color>
    <color name="window_background">#FFFFFF</color>
</resources>
