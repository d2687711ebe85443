<resources>
    <string name="app_name">Pado</string>
</resources>
